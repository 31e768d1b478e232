const CONTAINER_COLORS = ['#d9534f', '#f0ad4e', '#5cb85c', '#f7e1a0', '#a0522d', '#e8eef2', '#8e5ea2'];

/** Draws an open fridge as SVG. Each integer `seed` gives a different picture. */
export function drawKitchenPicture(seed) {
  const containers = Array.from({ length: 12 }, (_value, index) => {
    const color = CONTAINER_COLORS[(Math.floor(seed / 7 ** index) + index) % CONTAINER_COLORS.length];
    const [x, y] = [42 + (index % 3) * 76, 52 + Math.floor(index / 3) * 86];
    return `<rect x="${x}" y="${y}" width="64" height="46" rx="6" fill="${color}"/>
      <rect x="${x - 2}" y="${y - 6}" width="68" height="10" rx="3" fill="#fff"/>
      <rect x="${x + 18}" y="${y + 16}" width="28" height="16" fill="#fff"/>
      <rect x="28" y="${y + 46}" width="244" height="5" fill="#8395a1"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400" preserveAspectRatio="xMidYMid slice">
    <rect width="300" height="400" fill="#74838d"/>
    <rect x="24" y="20" width="252" height="360" rx="10" fill="#c9d8e1"/>${containers.join('')}</svg>`;
}
