{% from "macros/icons.html" import PATHS %}

{% macro render_marker(x, y, fill) %}
  <g transform="translate({{ x }} {{ y }})">
    <ellipse cy="33" rx="10" ry="3.5" fill="#2f276a" opacity="0.18" />
    <path d="M-9 21 0 32l9-11z" fill="#ffffff" />
    <circle r="22" fill="{{ fill }}" stroke="#ffffff" stroke-width="4" />
    <g transform="translate(-12 -12)" fill="none" stroke="#ffffff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">{{ caller() }}</g>
  </g>
{% endmacro %}

<svg class="map-picture" viewBox="0 0 420 300" aria-hidden="true">
  <rect width="420" height="300" fill="#e7e3ef" />
  <g transform="rotate(-14 210 150)">
    <rect x="-40" y="170" width="150" height="190" fill="#d9ebd5" />
    <rect x="330" y="-50" width="170" height="120" fill="#d9ebd5" />
    <g fill="none" stroke="#ffffff">
      <path d="M-60 70h560M-60 262h560M110 -60v440M330 -60v440M10 -60v230M220 170v210" stroke-width="13" />
      <path d="M-60 170h560M220 -60v230" stroke-width="22" />
    </g>
    <path d="M150 170h70V84" fill="none" stroke="#512da8" stroke-width="6" stroke-dasharray="0 12" stroke-linecap="round" />
    <circle cx="146" cy="170" r="26" fill="#512da8" opacity="0.16" />
    <circle cx="146" cy="170" r="10" fill="#512da8" stroke="#ffffff" stroke-width="4" />
  </g>
  {% call render_marker(201, 46, "#2e7d32") %}<path d="{{ PATHS['check'] }}" stroke-width="3" />{% endcall %}
  {% call render_marker(336, 108, "#fb8c00") %}<text x="12" y="18" fill="#1d1a2b" stroke="none">18′</text>{% endcall %}
  {% call render_marker(62, 76, "#2e7d32") %}<text x="12" y="18" fill="#ffffff" stroke="none">4′</text>{% endcall %}
  {% call render_marker(282, 212, "#512da8") %}<path d="{{ PATHS['shop'] }}" />{% endcall %}
</svg>
