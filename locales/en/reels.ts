export const reels = {};

export const reelsRefusals = {};
