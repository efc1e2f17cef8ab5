export const paddleTasks = {};
