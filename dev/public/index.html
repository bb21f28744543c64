<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cedo preview</title>
  </head>
  <body>
    <div id="root"></div>
    <svg width="0" height="0" style="position: absolute" aria-hidden="true">
      <!-- Recolours light map tiles: roads and labels become lighter than the land, parks stay green. -->
      <filter id="dark-map" color-interpolation-filters="sRGB">
        <feColorMatrix type="matrix" values=".2 .7 .1 0 0  .2 .7 .1 0 0  .2 .7 .1 0 0  0 0 0 1 0" />
        <feComponentTransfer>
          <feFuncR
            type="table"
            tableValues=".7 .7 .7 .7 .7 .7 .7 .7 .7 .7 .62 .54 .46 .38 .3 .22 .16 .13 .135 .1 .28"
          />
        </feComponentTransfer>
        <feColorMatrix
          type="matrix"
          values="1 0 0 0 0  .92 0 0 0 0  1.35 0 0 0 .04  0 0 0 1 0"
          result="shades"
        />
        <feColorMatrix
          in="SourceGraphic"
          type="matrix"
          values=".8 -.7 -.1 0 .5  -.2 .3 -.1 0 .5  -.2 -.7 .9 0 .5  0 0 0 1 0"
        />
        <feComposite in2="shades" operator="arithmetic" k2="1.1" k3="1" k4="-.55" />
      </filter>
    </svg>
  </body>
</html>
