# One node behind Caddy, which fetches its own certificate. See docs/deployment.md.
services:
  proxy:
    image: caddy:2
    configs: [{source: caddyfile, target: /etc/caddy/Caddyfile}]
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]
    restart: unless-stopped

  earshot:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://earshot:${POSTGRES_PASSWORD:?Add it to .env}@postgres/earshot
      MEDIA_DIR: /var/lib/earshot/media
      TRUSTED_PROXIES: 172.28.0.0/24
    volumes: [media:/var/lib/earshot/media]
    depends_on:
      postgres: {condition: service_healthy}
    stop_grace_period: 30s
    restart: unless-stopped

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: earshot
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Add it to .env}
    healthcheck:
      test: pg_isready --host localhost --username earshot
      interval: 5s
    volumes: [database:/var/lib/postgresql/data]
    restart: unless-stopped

configs:
  # Caddy streams uploads and passes sockets as it is. The filter keeps signed URLs out of its log.
  caddyfile:
    content: |
      {
        log {
          format filter {
            request>uri regexp [?].* ""
          }
        }
      }
      ${PUBLIC_URL:?Add it to .env} {
        reverse_proxy earshot:4000
      }

networks:
  default:
    ipam:
      config: [{subnet: 172.28.0.0/24}]

volumes:
  certificates:
  database:
  media:
