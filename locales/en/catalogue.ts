export const catalogue = {};

export const catalogueRefusals = {};
