export { HazardPins } from './HazardPins';
export { MyReportsScreen } from './MyReportsScreen';
export { NoHazardsNote } from './NoHazardsNote';
export { ReportButton } from './ReportButton';
