const PILLAR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#4b4f58"/>
  <path d="M0 0h800v110H0z" fill="#33363d"/><path d="M0 420h800v180H0z" fill="#6d717a"/>
  <path d="M150 420 20 600M650 420l130 180" stroke="#f2f2f2" stroke-width="10"/>
  <path d="M290 60h220v440H290z" fill="#d9d6cf"/><path d="M290 190h220v190H290z" fill="#1565c0"/>
  <text x="400" y="322" font-family="sans-serif" font-size="104" font-weight="700" fill="#fff"
    text-anchor="middle">B12</text>
</svg>`;

/** Every photo shows the same car park pillar. */
export function createFakePhotos(store) {
  function savePhoto() {
    const photoId = `${Date.now()}-${store.getState().photoIds.length}.svg`;
    store.setState({ photoIds: [...store.getState().photoIds, photoId] });
    return { status: 'saved', photoId };
  }

  return {
    takePhoto: async () =>
      store.requestPermission('cameraPermission') === 'granted'
        ? savePhoto()
        : { status: 'denied' },
    pickPhoto: async () => savePhoto(),
    getUri: () => `data:image/svg+xml;base64,${btoa(PILLAR_SVG)}`,
    removePhoto: async (photoId) =>
      store.setState({ photoIds: store.getState().photoIds.filter((id) => id !== photoId) }),
    removeAllPhotos: async () => store.setState({ photoIds: [] }),
  };
}
