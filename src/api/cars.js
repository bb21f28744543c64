/**
 * @import { components } from './schema'
 * @typedef {components['schemas']['CarResponse']} Car
 */

/** @returns {Promise<Car[]>} */
export async function getCars(api, { signal } = {}) {
  const { data } = await api.get('/cars', { signal });
  return data.items;
}

/** @returns {Promise<Car>} */
export async function createCar(api, car) {
  const { data } = await api.post('/cars', car);
  return data;
}

/** @returns {Promise<Car>} */
export async function updateCar(api, carId, changes) {
  const { data } = await api.patch(`/cars/${carId}`, changes);
  return data;
}

export async function deleteCar(api, carId) {
  await api.delete(`/cars/${carId}`);
}
