const SOLID = { width: 6, dash: null };

/** How each mode looks: its Ionicons glyph, its name, and its line on the map. */
export const TRANSPORT_MODES = {
  plane: { icon: 'airplane', label: 'Plane', line: SOLID },
  train: { icon: 'train', label: 'Train', line: SOLID },
  car: { icon: 'car', label: 'Car', line: SOLID },
  bus: { icon: 'bus', label: 'Bus', line: SOLID },
  boat: { icon: 'boat', label: 'Boat', line: SOLID },
  bike: { icon: 'bicycle', label: 'Bike', line: SOLID },
  walking: { icon: 'walk', label: 'Walking', line: { width: 3, dash: [6, 6] } },
};
