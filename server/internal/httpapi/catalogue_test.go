package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hoistline/server/internal/httpapi"
	"hoistline/server/internal/manual"
	"hoistline/server/internal/manual/manualtest"
)

func TestListManualsReturnsEveryField(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	publication := manualtest.NewPublication("quick-start", "2.1")
	publication.Title, publication.Kind = `Brakes <& "Bremsen"> für HV4`, manual.KindQuickStart
	pdf := manualtest.BuildPDF("guide", 1234)
	published := server.publishManual(t, publication, pdf)

	actual := server.sendGet(t, listPath)

	assert.Equal(t, http.StatusOK, actual.status)
	assert.JSONEq(t, fmt.Sprintf(`{"manuals": [{
		"id": %q, "documentKey": "quick-start", "title": "Brakes <& \"Bremsen\"> für HV4",
		"kind": "quickStart", "version": "2.1", "sizeBytes": 1234, "sha256": %q
	}]}`, published.ID, manualtest.ComputeContent(pdf).SHA256), string(actual.body))
}

func TestListManualsForbidsCaching(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "no-store", startServer(t).sendGet(t, listPath).header.Get("Cache-Control"))
}

func TestListsOfAnEmptyCatalogueAreEmptyArrays(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	assert.JSONEq(t, `{"manuals": []}`, string(server.sendGet(t, listPath).body))
	assert.JSONEq(t, `{"driveModels": []}`, string(server.sendGet(t, "/drive-models").body))
}

func TestListManualsAcceptsADriveModelWithReservedCharacters(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	const driveModel = "HV 4/40+ & 100%, rev. B"
	published := server.publishManual(t, manualtest.NewPublication("guide", "1", driveModel), manualtest.BuildPDF("guide", 100))

	actual := server.sendGet(t, "/manuals?driveModel="+url.QueryEscape(driveModel))

	assert.Contains(t, string(actual.body), published.ID.String())
}

func TestListDriveModelsReturnsThePublishedModels(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.publishManual(t, manualtest.NewPublication("guide", "1", "B", "A"), manualtest.BuildPDF("guide", 100))

	assert.JSONEq(t, `{"driveModels": ["A", "B"]}`, string(server.sendGet(t, "/drive-models").body))
}

func TestHealthIsOKWithAMigratedDatabase(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, `{"status": "ok"}`, string(startServer(t).sendGet(t, "/healthz").body))
}

func TestInvalidParametersGet400WithoutInternals(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	expectedMessages := map[string]string{
		"/manuals":                           "Invalid format for parameter driveModel",
		"/manuals?driveModel=%zz":            "Invalid format for parameter driveModel",
		"/manuals?driveModel=A&driveModel=B": "Invalid format for parameter driveModel",
		"/manuals?driveModel=":               "invalid drive model: must not be empty",
		"/manuals?driveModel=%00":            `invalid drive model "\x00": must not contain control characters`,
		"/manuals?driveModel=%ff":            `invalid drive model "\xff": must be valid UTF-8`,
		"/manuals/1/file":                    "Invalid format for parameter id",
		"/manuals/%00/file":                  "Invalid format for parameter id",
		"/manuals/..%2F..%2Fa.pdf/file":      "Invalid format for parameter id",

		"/manuals?driveModel=" + strings.Repeat("A", 65): "invalid drive model: has 65 characters, the limit is 64",
	}

	for path, expectedMessage := range expectedMessages {
		actualMessage := assertError(t, server.sendGet(t, path), http.StatusBadRequest, httpapi.ErrorCodeInvalidParameter)
		assert.Equal(t, expectedMessage, actualMessage, path)
	}
}

func TestUnknownPathGets404(t *testing.T) {
	t.Parallel()

	assertError(t, startServer(t).sendGet(t, "/users"), http.StatusNotFound, httpapi.ErrorCodeNotFound)
}

func TestWriteMethodsGet405(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	filePath, _ := server.publishFile(t, 100)

	for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		for _, path := range []string{listPath, filePath} {
			assertError(t, server.sendRequest(t, method, path, nil), http.StatusMethodNotAllowed, httpapi.ErrorCodeMethodNotAllowed)
		}
	}
}
