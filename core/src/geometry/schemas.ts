import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const coordinateSchema = z.object({ lat: latSchema, lon: lonSchema });
export const boundsSchema = z.tuple([lonSchema, latSchema, lonSchema, latSchema]);
