export const documentCapture = {};
