export * from './mapTokens';
export * from './tokens';
export * from './useTheme';
export * from './useIsCompactLayout';
