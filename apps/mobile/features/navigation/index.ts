export { Speedometer } from './Speedometer';
export { TurnMarker } from './TurnMarker';
export { useDrivePanels } from './useDrivePanels';
export { VoiceModeButton } from './VoiceModeButton';
