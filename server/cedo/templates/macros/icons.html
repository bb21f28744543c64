{#- Stroked paths on a 24 × 24 grid. -#}
{% set PATHS = {
  "arrow": "M5 12h14M13 6l6 6-6 6",
  "bell": "M6 16v-5a6 6 0 0 1 12 0v5l1.5 2h-15zM10 21h4",
  "calendar": "M4 6h16v14H4zM4 10h16M8 3v4M16 3v4",
  "car": "M4 17v-5l2-6h12l2 6v5zM4 12h16M6 17v2M18 17v2M7.5 14.5h.01M16.5 14.5h.01",
  "card": "M3 6h18v12H3zM3 10h18M7 14.5h3",
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2",
  "close": "M6 6l12 12M18 6L6 18",
  "cutlery": "M5 3v5a3 3 0 0 0 6 0V3M8 3v18M18 21V3c-2.5 1.5-3.5 5-3.5 10H18",
  "drop": "M12 3s6 6.5 6 11.5a6 6 0 0 1-12 0C6 9.5 12 3 12 3z",
  "info": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5M12 8h.01",
  "mail": "M3 6h18v12H3zM3 7l9 6.5L21 7",
  "pin": "M12 21s7-6 7-11.5a7 7 0 0 0-14 0C5 15 12 21 12 21zM12 7a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z",
  "search": "M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l4.5 4.5",
  "shield": "M12 3l8 3v5c0 5-3.5 8.5-8 10-4.5-1.5-8-5-8-10V6zM9 12l2 2 4-4",
  "shop": "M3 9l2-5h14l2 5a3 3 0 0 1-6 0 3 3 0 0 1-6 0 3 3 0 0 1-6 0zM5 12v8h14v-8M10 20v-4h4v4",
  "sparkle": "M12 3l2.3 6.7L21 12l-6.7 2.3L12 21l-2.3-6.7L3 12l6.7-2.3z",
  "ticket": "M3 6h18v3.5a2.5 2.5 0 0 0 0 5V18H3v-3.5a2.5 2.5 0 0 0 0-5zM14.5 6v2M14.5 11v2M14.5 16v2",
  "warning": "M12 4l9 16H3zM12 10v4M12 17h.01",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ PATHS[name] }}" /></svg>
{%- endmacro %}
