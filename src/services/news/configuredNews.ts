import { appConfig } from '../../config/appConfig';
import { createNewsService } from './newsService';

export const configuredNews = createNewsService(appConfig.newsFeedUrl);
