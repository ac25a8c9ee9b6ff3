export const common = {
  back: 'Back',
} as const;
