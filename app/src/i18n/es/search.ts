export const search = {
  placeholder: 'Producto o marca',
  browse: 'Explora por categoría',
  allCategories: 'Todas',
  locked: {
    title: 'Busca sin escanear',
    message: 'Con la suscripción encuentras productos por nombre, marca o categoría.',
    action: 'Desbloquear la búsqueda',
  },
  none: {
    title: 'No encontramos «{{query}}»',
    emptyCategory: 'Aún no hay productos aquí',
    scanToAdd: 'Si tienes uno a la mano, escanéalo y agrégalo.',
    scan: 'Escanear un producto',
    otherCategories: 'Puede que esté en otra categoría.',
    searchEverywhere: 'Buscar en todas',
  },
  offline: 'Para buscar necesitas datos o wifi.',
  failed: { title: 'No pudimos buscar', message: 'La falla es nuestra. Intenta en un momento.' },
  nextPageFailed: 'No pudimos cargar más productos.',
};
