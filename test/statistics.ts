/** A standard normal draw (Box–Muller). */
export function normal(random: () => number): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

export function logistic(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
