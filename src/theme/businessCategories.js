/** The icon and the gradient of each business category, the same in both themes. */
export const businessCategories = {
  car_wash: { icon: 'water', gradient: ['#3D9BEF', '#1565C0', '#0F55A8'] },
  restaurant: { icon: 'restaurant', gradient: ['#FA7D52', '#CF3F12', '#B9340B'] },
  other: { icon: 'pricetag', gradient: ['#9575CD', '#6140B4', '#512DA8'] },
};
