export const PIN_SIZE = 48;
/** The most that a label takes under its pin, at the ordinary text size. */
export const LABEL = {width: 88, height: 40, gap: 3, maxScale: 1.3};

/** The centre of a pin, on screen. */
interface Spot {
  x: number;
  y: number;
}

interface Area extends Spot {
  width: number;
  height: number;
}

function overlap(one: Area, other: Area): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2
  );
}

function labelUnder({x, y}: Spot, scale: number): Area {
  const height = LABEL.height * scale;
  return {x, y: y + PIN_SIZE / 2 + LABEL.gap + height / 2, width: LABEL.width * scale, height};
}

/** For each pin, whether its label would stay clear of every pin and of the labels before it. */
export function roomForLabels(spots: Spot[], fontScale: number): boolean[] {
  const taken: Area[] = spots.map(spot => ({...spot, width: PIN_SIZE, height: PIN_SIZE}));
  return spots.map(spot => {
    const label = labelUnder(spot, Math.min(fontScale, LABEL.maxScale));
    const hasRoom = !taken.some(area => overlap(area, label));
    if (hasRoom) {
      taken.push(label);
    }
    return hasRoom;
  });
}
