export * from './tokens';
export * from './useTheme';
export * from './useIsCompactLayout';
