use ambermile_server::router::render_openapi_document;

#[test]
fn committed_document_matches_handlers() {
    let is_current = include_str!("../../openapi.json") == render_openapi_document().unwrap();

    assert!(is_current, "server/openapi.json is outdated: run `npm run generate:api`");
}
