import express, {type Express} from 'express';
import {type Registry, collectDefaultMetrics} from 'prom-client';

/** For a port of its own, which the operator keeps off the internet. */
export function metricsSite(registry: Registry): Express {
  collectDefaultMetrics({register: registry});
  return express().get('/metrics', async (_req, res) => {
    res.type(registry.contentType).send(await registry.metrics());
  });
}
