export const scaffolds = {};
