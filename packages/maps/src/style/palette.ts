/**
 * Greys and pale tints: strong colour is left to the route, the car and the hazards. Main roads are
 * sandy, so that none is taken for a route.
 */
import type { MapTheme } from '@driver-alert/contract';
import type { LandKind, RoadKind } from '../tiles/schema';

const DAY = {
  ground: '#EAEAE5',
  land: {
    town: '#E6E6E2',
    industry: '#E0E1E4',
    campus: '#E9E3D9',
    rock: '#E3E2DE',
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
    primary: '#FEF4D2',
    trunk: '#FBEABA',
    motorway: '#F7DEA8',
  } satisfies Record<RoadKind, string>,
  roadEdge: {
    service: '#D8D9DA',
    street: '#CFD1D4',
    tertiary: '#C0C3C9',
    secondary: '#B0B5BD',
    primary: '#CBBD95',
    trunk: '#C6B282',
    motorway: '#BEA571',
  } satisfies Record<RoadKind, string>,
  /** From afar a road is too thin for edges, and is one stroke of this. */
  roadFromAfar: {
    service: '#FAFAF9',
    street: '#FFFFFF',
    tertiary: '#CBCDD0',
    secondary: '#BABEC4',
    primary: '#C9BA90',
    trunk: '#C9B27A',
    motorway: '#C4A666',
  } satisfies Record<RoadKind, string>,
  path: '#C6C6C0',
  paving: '#F3F3F2',
  rail: '#BFC2C8',
  ferry: '#86B6D6',
  building: '#EFF1F5',
  footprint: '#DADCE0',
  lightIntensity: 0.28,
  halo: '#F9F9F7',
  text: {
    strong: '#1C2028',
    road: '#2B3038',
    quiet: '#505762',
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
    wood: '#1C2E2B',
    sand: '#2F302E',
    ice: '#2C3540',
    pitch: '#223E34',
  },
  water: '#152F52',
  road: {
    service: '#303742',
    street: '#414956',
    tertiary: '#4B5360',
    secondary: '#535B68',
    primary: '#66645A',
    trunk: '#6D6858',
    motorway: '#756C55',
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
  roadFromAfar: {
    service: '#303742',
    street: '#343B47',
    tertiary: '#454D59',
    secondary: '#535B68',
    primary: '#706D60',
    trunk: '#7D7660',
    motorway: '#8A7E60',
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
    road: '#E1E6EE',
    quiet: '#AAB3C1',
    water: '#7FA9D4',
    park: '#86B898',
  },
  shield: { fill: '#2C3441', edge: '#8794A8' },
};

export const PALETTES: Record<MapTheme, Palette> = { day: DAY, night: NIGHT };
