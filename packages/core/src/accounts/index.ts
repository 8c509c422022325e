export * from './alertPrefs';
