import express, { Router } from 'express'
import type { Settings } from '../config/settings'
import { uploadsDir } from '../utils/images'

/** For files whose name changes with their content. */
const FOREVER = { immutable: true, maxAge: '1y', index: false }

/** Uploaded images, and the app's web build under `/app/`, where any screen's address gives the one page. */
const filesRouter = (settings: Settings): Router => Router()
  .use('/uploads', express.static(uploadsDir(settings), { ...FOREVER, redirect: false }))
  .get('/', (_request, response) => response.redirect('/app/'))
  .use('/app/_expo', express.static(`${settings.WEB_DIR}/_expo`, { ...FOREVER, fallthrough: false }))
  .use('/app', express.static(settings.WEB_DIR))
  .get('/app/{*screen}', (_request, response) => response.sendFile('index.html', { root: settings.WEB_DIR }))

export default filesRouter
