export const share = {
  title: 'Share your race',
  action: 'Share image',
  brand: 'Splitline',
  newPersonalBest: 'New personal best · {{delta}}',
  failed: 'The image couldn’t be shared. Try again.',
} as const;
