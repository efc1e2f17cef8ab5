export const T = (name: string, value: number) =>
  Number(process.env[`T_${name}`] ?? value);
