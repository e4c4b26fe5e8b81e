/** The Stemlark mark on a 100 by 100 grid: a crested lark whose wing is a leaf. */
export const MARK = {
  lark: 'M9 62C24 66 42 65 51 55C56 49 55 42 57 36L51 23L65 28C72 26 79 30 81 36L92 40L82 44C83 66 69 80 50 80C32 80 18 73 9 62ZM69.5 38a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0Z',
  wing: 'M18 22C39 23 53 36 47 53C42 45 36 38 28 33C35 40 40 47 44 56C26 59 16 43 18 22Z',
} as const;
