export const CATALOGUE_CHANGED = 'catalogue.changed';

// Call after committing a change to `medicines`, so that every server process
// brings its search index up to date. `id` says that only that one changed.
export const catalogueChanged = ({bus}, id = null) =>
  bus.publish(CATALOGUE_CHANGED, id);
