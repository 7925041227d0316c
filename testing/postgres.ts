import { randomUUID } from 'node:crypto'
import pg from 'pg'

/** With TEST_DATABASE_URL set, every test server gets a database of its own on that PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL

export const onPostgres = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl)
  await client.connect()
  return (await client.query(statement).finally(() => client.end())).rows
}

export const createDatabase = async (serverUrl = POSTGRES_URL) => {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await onPostgres(serverUrl, `create database ${name}`)
  const url = new URL(serverUrl)
  url.pathname = name
  return { url: url.href, drop: () => onPostgres(serverUrl, `drop database ${name} with (force)`) }
}

export const describeOnPostgres = (...suite) => (POSTGRES_URL ? describe : describe.skip)(...suite)
