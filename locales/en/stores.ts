export const stores = {};

export const storesRefusals = {};
