# The production deployment. PostgreSQL, Redis and SMTP are reached at the addresses in .env.
name: cedo

x-logging: &logging
  driver: local

x-server: &server
  build: .
  env_file: .env
  init: true
  restart: unless-stopped
  logging: *logging
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *server
    command: alembic upgrade head
    restart: 'no'
    depends_on: {}

  # It publishes no port: a client that bypassed Caddy could choose its own address.
  api:
    <<: *server
    environment:
      TRUSTED_PROXY_COUNT: 1
      WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
    ulimits:
      nofile: 65536
    # Longer than gunicorn's graceful_timeout.
    stop_grace_period: 25s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')
      interval: 15s
      timeout: 10s
      start_period: 30s

  worker:
    <<: *server
    command: celery --quiet --app=cedo.worker worker --concurrency=${WORKER_CONCURRENCY:-4}

  # The volume keeps the time of each task's last run, so that restarts do not postpone rare tasks.
  beat:
    <<: *server
    command: celery --quiet --app=cedo.worker beat --schedule=/home/cedo/schedule
    volumes:
      - beat-schedule:/home/cedo

  caddy:
    image: caddy:2.11
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      API_ADDRESS: api:8000
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    ulimits:
      nofile: 262144
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy-certificates:/data
    restart: unless-stopped
    logging: *logging
    depends_on:
      - api

volumes:
  beat-schedule:
  caddy-certificates:
