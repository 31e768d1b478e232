export const getPhotoKey = ({ companyId, storeId, id }) => `${companyId}/photos/${storeId}/${id}.jpg`;
export const getThumbnailKey = ({ companyId, storeId, id }) => `${companyId}/thumbnails/${storeId}/${id}.jpg`;
