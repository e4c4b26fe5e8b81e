export const LOGINS = [
  { email: 'new@stemlark.test', label: 'New student', planDays: 365, history: false },
  { email: 'history@stemlark.test', label: 'Student with history', planDays: 365, history: true },
  { email: 'lapsed@stemlark.test', label: 'Lapsed plan', planDays: -3, history: false },
] as const;
