const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator. `Math.random` cannot be seeded, and training must be reproducible. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number between 0 and 1, exclusive. */
  nextFloat(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  nextInteger(upperBound: number): number {
    return Math.floor(this.nextFloat() * upperBound);
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map((item) => ({ item, key: this.nextFloat() }))
      .sort((first, second) => first.key - second.key)
      .map(({ item }) => item);
  }
}
