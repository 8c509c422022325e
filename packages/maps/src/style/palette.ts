/** Greys, pale greens and pale blues: strong colour is left to the route, the car and the hazards. */
import type { MapTheme } from '@driver-alert/contract';
import type { LandKind, RoadKind } from '../tiles/schema';

const DAY = {
  ground: '#F0F0ED',
  land: {
    town: '#ECECE9',
    industry: '#E6E7E9',
    campus: '#EDE9E1',
    rock: '#E7E6E2',
    grass: '#DFEBD4',
    park: '#CFE6C2',
    wood: '#C8E0BE',
    sand: '#F3ECD5',
    ice: '#F6FAFC',
    pitch: '#C1DEB6',
  } satisfies Record<LandKind, string>,
  water: '#B0D7EE',
  road: {
    service: '#FAFAF9',
    street: '#FFFFFF',
    tertiary: '#FFFFFF',
    secondary: '#FFFFFF',
    primary: '#D9DEE6',
    trunk: '#C5CDDA',
    motorway: '#B7C1D2',
  } satisfies Record<RoadKind, string>,
  roadEdge: {
    service: '#DFE0E1',
    street: '#D8DADD',
    tertiary: '#CDD0D5',
    secondary: '#C2C6CD',
    primary: '#B6BDC9',
    trunk: '#A3AEBF',
    motorway: '#95A1B6',
  } satisfies Record<RoadKind, string>,
  path: '#CFCFC9',
  paving: '#E0E1E3',
  rail: '#BFC2C8',
  ferry: '#86B6D6',
  building: '#F1F0EE',
  footprint: '#E0E0DE',
  lightIntensity: 0.22,
  halo: '#F9F9F7',
  text: {
    strong: '#2B3038',
    road: '#454B55',
    quiet: '#626974',
    water: '#2B5D7E',
    park: '#38663A',
  },
  shield: { fill: '#FFFFFF', edge: '#8C96A6' },
};

export type Palette = typeof DAY;

const NIGHT: Palette = {
  ground: '#1E232B',
  land: {
    town: '#21262F',
    industry: '#242933',
    campus: '#272A32',
    rock: '#262A30',
    grass: '#1F2D2B',
    park: '#1D352E',
    wood: '#1B312B',
    sand: '#2F302E',
    ice: '#2C3540',
    pitch: '#223E34',
  },
  water: '#12263F',
  road: {
    service: '#303742',
    street: '#3A424F',
    tertiary: '#434C5B',
    secondary: '#495364',
    primary: '#525E72',
    trunk: '#57657D',
    motorway: '#5B6B87',
  },
  roadEdge: {
    service: '#1B2027',
    street: '#1A1E25',
    tertiary: '#181C23',
    secondary: '#181C23',
    primary: '#161A20',
    trunk: '#14181E',
    motorway: '#14181E',
  },
  path: '#39414B',
  paving: '#2C323C',
  rail: '#424955',
  ferry: '#2E4E73',
  building: '#3A4352',
  footprint: '#272D37',
  lightIntensity: 0.3,
  halo: '#1A1E25',
  text: {
    strong: '#E8ECF2',
    road: '#D0D6E0',
    quiet: '#9BA5B4',
    water: '#7FA9D4',
    park: '#86B898',
  },
  shield: { fill: '#2C3441', edge: '#8794A8' },
};

export const PALETTES: Record<MapTheme, Palette> = { day: DAY, night: NIGHT };
