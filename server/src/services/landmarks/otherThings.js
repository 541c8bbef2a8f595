// What a photo shows when it shows no landmark. Each competes with the landmarks for the picture.

const EVERYDAY = `food on a plate, a restaurant table, dessert, drinks, coffee, fruit, a market stall,
  a shop, a selfie, a portrait of a person, a group of friends, children, a crowd, a wedding, a party,
  a concert, a dog, a cat, a bird, farm animals, wild animals on safari, a monkey, fish underwater,
  flowers, a tree, a car, a bus, a tram, a train, a boat, a cruise ship, an airplane, a bicycle,
  a view from a plane window, an airport, a hotel room, a living room, a swimming pool, a painting,
  a museum exhibit, graffiti, a sign, a document, a ticket, a map, a screenshot, a toy model,
  a souvenir, fireworks, a blurry dark picture`;

const SCENERY = `a beach, a sandy beach with people, a tropical beach with palm trees, a rocky coast,
  sea cliffs, a bay, an island, the sea, a coral reef, a sunset, the sky, the night sky, a lake,
  a mountain lake, a river, a waterfall, a mountain, snowy mountains, a ski slope, a volcano,
  a glacier, a valley, a fjord, a canyon, a rock formation, a cave, a hot spring, a desert,
  sand dunes, a savanna, a forest, a jungle, a swamp, a hiking trail, fields, rice terraces,
  a vineyard, green hills, a landscape, a park, a garden, a road, a village`;

const COASTS = `Australia, Bali, Brazil, California, the Caribbean, Croatia, England, Florida, France,
  Greece, Hawaii, Italy, the Maldives, Mexico, New Zealand, the Philippines, Portugal, South Africa,
  Spain, Thailand`;

const TOWN = `a street, a narrow alley, a busy shopping street, a street at night, rooftops, a canal,
  a pedestrian crossing, a town square, a city skyline, a harbour, a house, colourful houses,
  an apartment building, an office building`;

const STRUCTURES = `a pier, a skyscraper, a modern building, an old building, a hotel,
  a town hall, a government building, a university, a theatre, a museum,
  a train station, a stadium, a theme park, a ferris wheel, a church, a gothic cathedral,
  a baroque church, an orthodox church, a church interior, a monastery, a mosque, a buddhist temple,
  a hindu temple, a japanese shrine, a pagoda, a castle, a japanese castle, a fortress, a palace,
  a mansion, a city wall, a city gate, a triumphal arch, ancient ruins, roman ruins, a greek temple,
  mayan ruins, an amphitheatre, a statue, a buddha statue, a monument, a fountain, a cemetery,
  a tower, a clock tower, a tv tower, a radio mast, an electricity pylon, a lighthouse, a windmill,
  a bridge, a stone bridge, a suspension bridge, a dam`;

const splitList = (list) => list.split(/,\s+/);

export const EVERYDAY_THINGS = splitList(EVERYDAY);

export const KINDS_OF_PLACE = [
  ...[SCENERY, TOWN, STRUCTURES].flatMap(splitList),
  ...splitList(COASTS).map((coast) => `a beach in ${coast}`),
];
