// Metro's dev server serves a lazy chunk only from inside dev/, so `import()` targets this module.
export { default as worldAtlas } from 'world-atlas/countries-10m.json';
