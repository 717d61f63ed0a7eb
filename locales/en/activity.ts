export const activity = {};

export const activityRefusals = {};
