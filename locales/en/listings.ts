export const listings = {};

export const listingsRefusals = {};
