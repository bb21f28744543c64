{% from "macros/components.html" import render_empty_state %}
{% from "macros/icons.html" import render_icon %}

{#- `tab` is the selected member of the enum whose members are the tabs. -#}
{% macro render_toolbar(search_label, tab=None) %}
  <div class="toolbar">
    {% if tab %}
      <nav class="tabs" aria-label="{{ translate(en='Filter', it='Filtro') }}">
        {% for option in tab.__class__ %}
          <a href="{{ build_list_url(tab=option) }}" aria-current="{{ (option == tab) | lower }}">{{ option | format_label }}</a>
        {% endfor %}
      </nav>
    {% endif %}
    <form class="search" role="search" action="#rows">
      {% if tab %}<input type="hidden" name="tab" value="{{ tab }}" />{% endif %}
      <input type="search" name="q" value="{{ get_search_text() }}" placeholder="{{ search_label }}" aria-label="{{ search_label }}" />
      <button aria-label="{{ translate(en='Search', it='Cerca') }}">{{ render_icon("search") }}</button>
    </form>
  </div>
{% endmacro %}

{#- A page of rows. The `call` block renders the cells of one row.
    A heading is a text or a (text, class) pair, and `empty_state` is (icon, heading, message). -#}
{% macro render_table(page, headings, empty_state, empty_action="") %}
  <section id="rows" class="card table-card">
    {% if page.items %}
      <div class="table-scroll">
        <table>
          <thead>
            <tr>
              {% for heading in headings %}
                {% set text, class = (heading, "") if heading is string else heading %}
                <th scope="col" class="{{ class }}">{{ text }}</th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for row in page %}<tr>{{ caller(row) }}</tr>{% endfor %}
          </tbody>
        </table>
      </div>
      {{ render_pager(page) }}
    {% elif get_search_text() or page.total %}
      {% call render_empty_state("search", translate(en="No results", it="Nessun risultato"), translate(en="Check the spelling, or try fewer words.", it="Controlla come è scritto, o prova con meno parole.")) %}
        <a class="button small outline" href="{{ build_list_url(q=None) }}">{{ translate(en="Clear the search", it="Annulla la ricerca") }}</a>
      {% endcall %}
    {% else %}
      {% call render_empty_state(*empty_state) %}{{ empty_action }}{% endcall %}
    {% endif %}
  </section>
{% endmacro %}

{% macro render_pager(page) %}
  <footer class="pager">
    <p class="secondary">
      {{ translate(en="{first}–{last} of {total}", it="{first}–{last} di {total}", first=page.first | format_count, last=page.last | format_count, total=page.total | format_count) }}
    </p>
    {% if page.pages > 1 %}
      <nav aria-label="{{ translate(en='Pages', it='Pagine') }}">
        {% if page.has_prev %}
          <a href="{{ build_list_url(page=page.prev_num) }}#rows" aria-label="{{ translate(en='Previous page', it='Pagina precedente') }}">{{ render_icon("chevron-left") }}</a>
        {% endif %}
        {% for number in page.iter_pages(left_edge=1, left_current=1, right_current=2, right_edge=1) %}
          {% if number %}
            <a href="{{ build_list_url(page=number) }}#rows" aria-current="{{ 'page' if number == page.page else 'false' }}">{{ number }}</a>
          {% else %}
            <span class="secondary">…</span>
          {% endif %}
        {% endfor %}
        {% if page.has_next %}
          <a href="{{ build_list_url(page=page.next_num) }}#rows" aria-label="{{ translate(en='Next page', it='Pagina successiva') }}">{{ render_icon("chevron-right") }}</a>
        {% endif %}
      </nav>
    {% endif %}
  </footer>
{% endmacro %}

{#- The link covers its whole row. -#}
{% macro render_row_link(url, text, detail=None) %}
  <div>
    <a class="row-link" href="{{ url }}">{{ text }}</a>
    {% if detail %}<p class="detail">{{ detail }}</p>{% endif %}
  </div>
{% endmacro %}

{% macro render_badge(tone, text) %}<span class="badge {{ tone }}">{{ text }}</span>{% endmacro %}

{% macro render_fact(name, value, detail=None) %}
  <div>
    <dt>{{ name }}</dt>
    <dd>{{ value or "—" }}{% if detail %}<p class="detail">{{ detail }}</p>{% endif %}</dd>
  </div>
{% endmacro %}
