{#- Stroked paths on a 24 × 24 grid. -#}
{% set PATHS = {
  "arrow": "M5 12h14M13 6l6 6-6 6",
  "bell": "M6 16v-5a6 6 0 0 1 12 0v5l1.5 2h-15zM10 21h4",
  "calendar": "M4 6h16v14H4zM4 10h16M8 3v4M16 3v4",
  "car": "M4 17v-5l2-6h12l2 6v5zM4 12h16M6 17v2M18 17v2M7.5 14.5h.01M16.5 14.5h.01",
  "card": "M3 6h18v12H3zM3 10h18M7 14.5h3",
  "chart": "M4 20V10M10 20V4M16 20v-7M21 20H3",
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "chevron-left": "M15 6l-6 6 6 6",
  "chevron-right": "M9 6l6 6-6 6",
  "city": "M3 20h18M5 20V8l7-4v16M12 10h7v10M8.5 10v.01M8.5 13.5v.01M8.5 17v.01M15.5 13.5v.01M15.5 17v.01",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2",
  "close": "M6 6l12 12M18 6L6 18",
  "copy": "M9 9h11v11H9zM5 15H4V4h11v1",
  "cutlery": "M5 3v5a3 3 0 0 0 6 0V3M8 3v18M18 21V3c-2.5 1.5-3.5 5-3.5 10H18",
  "drop": "M12 3s6 6.5 6 11.5a6 6 0 0 1-12 0C6 9.5 12 3 12 3z",
  "flag": "M5 21V4M5 5h13l-2.5 4 2.5 4H5",
  "history": "M4 12a8 8 0 1 0 2.5-5.8L4 8.5M4 4v4.5h4.5M12 8v4l3 2",
  "info": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5M12 8h.01",
  "link": "M10 14a4 4 0 0 0 5.7 0l3-3A4 4 0 0 0 13 5.3l-1 1M14 10a4 4 0 0 0-5.7 0l-3 3a4 4 0 0 0 5.7 5.7l1-1",
  "mail": "M3 6h18v12H3zM3 7l9 6.5L21 7",
  "map": "M3 6.5L9 4l6 2.5L21 4v13.5L15 20l-6-2.5L3 20zM9 4v13.5M15 6.5V20",
  "pencil": "M4 20l1-4.5L16 4.5 19.5 8l-11 11zM14 6.5l3.5 3.5",
  "person": "M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20a7.5 5 0 0 1 15 0",
  "pin": "M12 21s7-6 7-11.5a7 7 0 0 0-14 0C5 15 12 21 12 21zM12 7a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z",
  "plus": "M12 5v14M5 12h14",
  "search": "M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l4.5 4.5",
  "shield": "M12 3l8 3v5c0 5-3.5 8.5-8 10-4.5-1.5-8-5-8-10V6zM9 12l2 2 4-4",
  "shop": "M3 9l2-5h14l2 5a3 3 0 0 1-6 0 3 3 0 0 1-6 0 3 3 0 0 1-6 0zM5 12v8h14v-8M10 20v-4h4v4",
  "sparkle": "M12 3l2.3 6.7L21 12l-6.7 2.3L12 21l-2.3-6.7L3 12l6.7-2.3z",
  "ticket": "M3 6h18v3.5a2.5 2.5 0 0 0 0 5V18H3v-3.5a2.5 2.5 0 0 0 0-5zM14.5 6v2M14.5 11v2M14.5 16v2",
  "upload": "M12 15V4M7.5 8.5L12 4l4.5 4.5M4 15v5h16v-5",
  "warning": "M12 4l9 16H3zM12 10v4M12 17h.01",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ PATHS[name] }}" /></svg>
{%- endmacro %}
