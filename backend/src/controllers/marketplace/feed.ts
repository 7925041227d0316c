import { readFeedPage } from '../../models/marketplace/feed'
import type { Controller } from '../controller'

export const readFeed: Controller<'readFeed'> = ({ db, query }) => readFeedPage(db, query(), Date.now())
