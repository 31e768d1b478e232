import { getProductsSource } from '../products/sources';
import labelsReducer from './slice';
import { getLabelUsageSource, getOpenLabelsSource, getPrintersSource, getRecentLabelsSource } from './sources';
import uploadLabels from './uploadLabels';

export default {
  reducers: { labels: labelsReducer },
  uploaders: { labels: uploadLabels },
  listOfflineSources: ({ id }) => [
    getPrintersSource(id),
    getProductsSource(id),
    getOpenLabelsSource(id),
    getRecentLabelsSource(id),
    getLabelUsageSource(id),
  ],
};
