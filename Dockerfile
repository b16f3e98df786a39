FROM node:22-bookworm-slim AS build
WORKDIR /earshot
COPY .npmrc package.json package-lock.json tsconfig.base.json ./
COPY protocol protocol
COPY server server
COPY dashboard dashboard
RUN npm ci && npm run build
# npm makes the second folder only for packages that it could not hoist.
RUN npm ci --omit=dev --workspace server && mkdir -p server/node_modules

FROM node:22-bookworm-slim
WORKDIR /earshot
COPY --from=build /earshot/node_modules node_modules
COPY --from=build /earshot/server/node_modules server/node_modules
COPY --from=build /earshot/server/package.json server/
COPY --from=build /earshot/server/dist server/dist
COPY --from=build /earshot/dashboard/dist dashboard/dist
RUN install -d -o node /var/lib/earshot/media
USER node
ENV HOST=0.0.0.0
EXPOSE 4000
CMD ["node", "server/dist/main.js"]
