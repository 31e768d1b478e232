/** The company's products with the store's own values applied. */
export const getProductsSource = (storeId) => ({ path: `/products?store=${storeId}`, storeId });
