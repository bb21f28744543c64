// The name, the centre's latitude and longitude, and the English name where it differs.
const CITY_ROWS = [
  ['Agrigento', 37.311, 13.577],
  ['Alessandria', 44.913, 8.616],
  ['Ancona', 43.617, 13.517],
  ['Aosta', 45.737, 7.32],
  ['Arezzo', 43.463, 11.88],
  ['Asti', 44.9, 8.206],
  ['Bari', 41.123, 16.87],
  ['Bergamo', 45.695, 9.67],
  ['Bologna', 44.494, 11.343],
  ['Bolzano', 46.498, 11.355],
  ['Brescia', 45.539, 10.22],
  ['Brindisi', 40.638, 17.945],
  ['Cagliari', 39.217, 9.114],
  ['Campobasso', 41.56, 14.661],
  ['Caserta', 41.073, 14.333],
  ['Catania', 37.507, 15.087],
  ['Catanzaro', 38.906, 16.594],
  ['Como', 45.81, 9.085],
  ['Cosenza', 39.3, 16.252],
  ['Cremona', 45.133, 10.025],
  ['Cuneo', 44.389, 7.548],
  ['Ferrara', 44.837, 11.62],
  ['Firenze', 43.771, 11.254, 'Florence'],
  ['Foggia', 41.462, 15.545],
  ['Forlì', 44.223, 12.041],
  ['Genova', 44.407, 8.934, 'Genoa'],
  ['Grosseto', 42.761, 11.113],
  ['L’Aquila', 42.35, 13.399],
  ['La Spezia', 44.105, 9.823],
  ['Latina', 41.467, 12.904],
  ['Lecce', 40.353, 18.173],
  ['Livorno', 43.551, 10.31],
  ['Lucca', 43.843, 10.503],
  ['Mantova', 45.159, 10.794, 'Mantua'],
  ['Matera', 40.667, 16.606],
  ['Messina', 38.193, 15.555],
  ['Milano', 45.464, 9.19, 'Milan'],
  ['Modena', 44.646, 10.926],
  ['Monza', 45.584, 9.274],
  ['Napoli', 40.846, 14.252, 'Naples'],
  ['Novara', 45.447, 8.621],
  ['Padova', 45.407, 11.877, 'Padua'],
  ['Palermo', 38.116, 13.362],
  ['Parma', 44.801, 10.328],
  ['Pavia', 45.186, 9.155],
  ['Perugia', 43.111, 12.389],
  ['Pesaro', 43.91, 12.913],
  ['Pescara', 42.467, 14.211],
  ['Piacenza', 45.052, 9.693],
  ['Pisa', 43.716, 10.402],
  ['Potenza', 40.639, 15.802],
  ['Prato', 43.881, 11.097],
  ['Ravenna', 44.418, 12.2],
  ['Reggio Calabria', 38.11, 15.646],
  ['Reggio Emilia', 44.698, 10.631],
  ['Rimini', 44.06, 12.567],
  ['Roma', 41.896, 12.482, 'Rome'],
  ['Salerno', 40.678, 14.765],
  ['Sassari', 40.726, 8.563],
  ['Savona', 44.308, 8.481],
  ['Siena', 43.319, 11.331],
  ['Siracusa', 37.068, 15.285, 'Syracuse'],
  ['Taranto', 40.471, 17.24],
  ['Terni', 42.563, 12.646],
  ['Torino', 45.07, 7.686, 'Turin'],
  ['Trapani', 38.017, 12.515],
  ['Trento', 46.068, 11.121],
  ['Treviso', 45.666, 12.245],
  ['Trieste', 45.65, 13.77],
  ['Udine', 46.063, 13.236],
  ['Varese', 45.818, 8.826],
  ['Venezia Mestre', 45.494, 12.242, 'Venice'],
  ['Verona', 45.439, 10.993],
  ['Vicenza', 45.547, 11.546],
];

const LARGEST_CITY_NAMES = ['Roma', 'Milano', 'Napoli', 'Torino'];

function normalizeName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

const CITIES = CITY_ROWS.map(([name, lat, lng, englishName = name]) => ({
  name,
  position: { lat, lng },
  searchText: `${normalizeName(name)} ${normalizeName(englishName)}`,
}));

export const LARGEST_CITIES = LARGEST_CITY_NAMES.map((name) =>
  CITIES.find((city) => city.name === name),
);

/** Returns the cities whose name contains `query`, ignoring case, accents and punctuation. */
export function searchCities(query) {
  const normalizedQuery = normalizeName(query);
  return CITIES.filter(({ searchText }) => searchText.includes(normalizedQuery));
}
