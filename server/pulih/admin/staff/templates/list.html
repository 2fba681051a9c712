{% extends "admin/templates/frame.html" %}
{% from "admin/staff/templates/macros.html" import role_chips, status_chip %}
{% set staff_count = count_by_status.values() | sum %}
{% set uninvited_count = count_by_status["not_invited"] %}

{% block title %}{{ t("admin.sections.staff") }}{% endblock %}
{% block subtitle %}{% if staff_count %}{{ t("staff.list.subtitle", count=staff_count, active_count=count_by_status["active"]) }}{% endif %}{% endblock %}

{% block actions %}
{% if uninvited_count and is_mail_configured %}
{{ confirm_button(
  "invite-everyone", t("staff.list.invite", count=uninvited_count), "/admin/staff/invitations",
  t("staff.list.invite_title"), t("staff.list.invite_text"), "secondary", "mail-outline",
) }}
{% endif %}
{% if staff_count %}{{ ui.link_button(t("staff.add"), "/admin/staff/new", icon_name="add") }}{% endif %}
{% endblock %}

{% block content %}
{% if uninvited_count and not is_mail_configured %}
{{ ui.notice("warning", t("staff.list.no_mail_text"), t("staff.list.no_mail_title")) }}
{% endif %}

{% if staff_count %}
<div class="toolbar">
  {{ forms.search_form(t("staff.search"), query, group=group) }}
  <nav class="pills" aria-label="{{ t('admin.filters') }}">
    {{ ui.pill(t("common.all"), build_url(group=none), group is none) }}
    {% for status in count_by_status %}
    {{ ui.pill(t("staff.statuses." ~ status), build_url(group=status), group == status) }}
    {% endfor %}
    {{ ui.pill(t("staff.list.reviewers"), build_url(group="reviewers"), group == "reviewers") }}
  </nav>
</div>
{% endif %}

{% if rows.items %}
{% call tables.table(self.title(), [
  t("staff.fields.name"), t("staff.fields.member_no"), t("staff.fields.staff_category"),
  t("staff.fields.roles"), t("staff.fields.status"),
]) %}
{% for user, member, status in rows.items %}
<tr>
  <td class="wide"><a class="row-link" href="/admin/staff/{{ user.id }}">{{ user.name }}</a><small>{{ user.email }}</small></td>
  <td class="nowrap">{{ member.member_no }}</td>
  <td>{{ member.staff_category }}</td>
  <td>{{ role_chips(user) }}</td>
  <td>{{ status_chip(status) }}</td>
</tr>
{% endfor %}
{% endcall %}
{{ pagination(rows) }}
{% elif staff_count %}
{{ no_matches() }}
{% else %}
<div class="card">
  {% call ui.empty_state("people-outline", t("staff.list.empty_title"), t("staff.list.empty_text")) %}
  {{ ui.link_button(t("admin.import_file"), "/admin/imports?kind=staff", icon_name="cloud-upload-outline") }}
  {{ ui.link_button(t("staff.add"), "/admin/staff/new", "secondary") }}
  {% endcall %}
</div>
{% endif %}
{% endblock %}
