{#- Bars are in percent of the highest value, so the picture stretches to any size. -#}
{% macro render_bar_chart(days, counts, label) %}
  {% set maximum = counts | max %}
  <figure class="chart">
    <p class="chart-maximum" aria-hidden="true">{{ "max " ~ maximum | format_count if maximum }}</p>
    <svg role="img" aria-label="{{ label }}">
      {% for count in counts %}
        {% set step = 100 / loop.length %}
        {% set height = [100 * count / (maximum or 1), 2] | max | round(1) %}
        <g class="{{ 'zero' if not count }}">
          <title>{{ days[loop.index0] | format_short_date }}: {{ count | format_count }}</title>
          <rect class="chart-target" x="{{ (loop.index0 * step) | round(2) }}%" width="{{ step | round(2) }}%" height="100%" />
          <rect class="chart-bar" x="{{ ((loop.index0 + 0.14) * step) | round(2) }}%" y="{{ (100 - height) | round(1) }}%"
                width="{{ (0.72 * step) | round(2) }}%" height="{{ height }}%" rx="2" />
        </g>
      {% endfor %}
    </svg>
    <figcaption><span>{{ days[0] | format_short_date }}</span><span>{{ days[-1] | format_short_date }}</span></figcaption>
  </figure>
{% endmacro %}

{% macro render_drawing(drawing) %}
  <figure class="card drawing">
    <svg viewBox="0 0 {{ drawing.width }} {{ drawing.height }}" role="img"
         aria-label="{{ translate(en='Drawing of the data. Shapes: {count}', it='Disegno dei dati. Forme: {count}', count=drawing.paths | length) }}">
      {% for path in drawing.paths -%}
        <path class="{{ 'point' if path.is_point else 'area' }} colour-{{ path.colour_index }}" d="{{ path.data }}"><title>{{ path.name }}</title></path>
      {%- endfor %}
      {% for label in drawing.labels %}<text class="area-label" x="{{ label.x }}" y="{{ label.y }}">{{ label.text }}</text>{% endfor %}
      <g transform="translate(20 {{ drawing.height - 14 }})">
        <path class="rule" d="M0 -5v5h{{ drawing.scale_bar_pixels }}v-5" />
        <text x="6" y="-6">{{ drawing.scale_bar_meters ~ " m" if drawing.scale_bar_meters < 1000 else drawing.scale_bar_meters // 1000 ~ " km" }}</text>
      </g>
      <g transform="translate({{ drawing.width - 22 }} 16)">
        <path class="rule" d="M0 18V0M-4 5L0 0l4 5" />
        <text y="33" text-anchor="middle">N</text>
      </g>
    </svg>
    <figcaption>
      {% for category in drawing.categories %}
        {% if category %}<span class="legend colour-{{ loop.index0 }}">{{ category }}</span>{% endif %}
      {% endfor %}
      {% if drawing.total_count > drawing.paths | length %}
        <span>{{ translate(en="A sample of {count} out of {total}", it="Un campione di {count} su {total}", count=drawing.paths | length | format_count, total=drawing.total_count | format_count) }}</span>
      {% endif %}
      <span class="drawing-center">
        {{ translate(en="Centre", it="Centro") }}: {{ "%.4f, %.4f" | format(*drawing.center) }}
        {% if drawing.center_address %}· {{ drawing.center_address.street }}, {{ drawing.center_address.city }}{% endif %}
      </span>
    </figcaption>
  </figure>
{% endmacro %}
