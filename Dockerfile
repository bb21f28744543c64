# The server's image. Its default command is the API; compose.yaml has the other commands.

# In the repository, the web pages' font is a symbolic link into node_modules.
FROM node:24-slim AS fonts
WORKDIR /fonts
COPY package-lock.json ./
RUN version=$(node -p "require('./package-lock.json').packages['node_modules/@expo-google-fonts/advent-pro'].version") \
    && tar -xzf "$(npm pack --silent "@expo-google-fonts/advent-pro@$version")"

FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir 'poetry>=2,<3'
WORKDIR /app
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
RUN useradd --uid 10001 --create-home cedo
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY server/alembic.ini server/gunicorn.conf.py ./
COPY server/migrations migrations
COPY server/cedo cedo
COPY --from=fonts /fonts/package/700Bold/AdventPro_700Bold.ttf cedo/static/fonts/AdventPro-Bold.ttf
COPY --from=fonts /fonts/package/LICENSE_FONT cedo/static/fonts/OFL.txt
ENV PATH=/app/.venv/bin:$PATH FLASK_APP=cedo.wsgi PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000
CMD ["gunicorn", "--bind=0.0.0.0:8000"]
