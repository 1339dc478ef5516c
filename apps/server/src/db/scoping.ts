// Row-level security, applied at every start to each table that has a company, so that no migration can
// forget it. Requests run as the plain role crm_app, which sees one company's rows and no other table.
export const scopingScript = `
do $$
declare target record;
begin
  if not exists (select from pg_roles where rolname = 'crm_app') then
    begin
      create role crm_app nologin;
    exception when duplicate_object or unique_violation then null;
    end;
  end if;
  begin
    set local role crm_app;
    reset role;
  exception when insufficient_privilege then
    grant crm_app to current_user;
  end;
  grant usage on schema public to crm_app;

  for target in
    select c.relname as name, a.attname as key
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and not c.relforcerowsecurity
      and (a.attname = 'company_id' or (c.relname = 'companies' and a.attname = 'id'))
  loop
    execute format('alter table %I enable row level security, force row level security', target.name);
    execute format('grant select, insert, update, delete on %I to crm_app', target.name);
    execute format('create policy server on %I to current_user using (true)', target.name);
    execute format(
      'create policy one_company on %I to crm_app using (%I = (select nullif(current_setting(%L, true), %L)::uuid))',
      target.name, target.key, 'app.company', '');
  end loop;
end $$;

-- A write first raises its company's revision. That row lock makes a company's writes take turns, so
-- revisions commit in order and a check made inside a write still holds when it commits.
create or replace function enter_company(company uuid, at text, writing boolean) returns json
language plpgsql as $$
declare revision bigint; entered json;
begin
  if writing then
    update counters set rev = rev + 1 where company_id = company returning rev into revision;
    perform set_config('app.rev', revision::text, true);
  else
    select rev into revision from counters where company_id = company;
  end if;
  select json_build_object('revision', revision, 'company', json_build_object(
      'id', id, 'name', name, 'trade', trade, 'currency', currency, 'timezone', timezone,
      'settings', settings, 'createdAt', created_at, 'updatedAt', updated_at))
    into entered from companies where id = company;
  perform set_config('app.company', company::text, true), set_config('app.now', at, true),
    set_config('role', 'crm_app', true);
  return entered;
end $$;

create or replace function enter_session(session uuid, at text, writing boolean) returns json
language plpgsql as $$
declare opened sessions; entered json; member json;
begin
  select * into opened from sessions where id = session;
  if not found then return null; end if;
  if opened.company_id is null then return '{}'; end if;
  entered := enter_company(opened.company_id, at, writing);
  select json_build_object('id', id, 'name', name, 'email', email, 'role', role, 'epoch', epoch)
    into member from members where company_id = opened.company_id and user_id = opened.user_id and active;
  if not found then return null; end if;
  return json_build_object('entered', entered, 'member', member);
end $$;
`;
