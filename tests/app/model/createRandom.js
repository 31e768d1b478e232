import fc from 'fast-check';

export default function createRandom(seed) {
  const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  const drawInteger = (limit) => stream.next().value % limit;
  return {
    drawInteger,
    drawChance: (percent) => drawInteger(100) < percent,
    /** Returns undefined for an empty array. */
    drawItem: (items) => items[drawInteger(items.length)],
  };
}
