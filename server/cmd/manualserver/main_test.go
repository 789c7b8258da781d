package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIncorrectUsageExitsWith2AndNamesTheCause(t *testing.T) {
	t.Parallel()
	testCases := map[string][]string{
		"Usage: manualserver <command>":                   {},
		`unknown command "start"`:                         {"start"},
		`unexpected argument "down"`:                      {"migrate", "down"},
		"flag provided but not defined: -port":            {"serve", "--port", "1"},
		"missing required flags: --version":               {"unpublish", "--document-key", "guide"},
		"missing required flags: --document-key, --drive": {"publish"},
		"repeat the flag for each model":                  buildPublishArgs("guide.pdf", "--drive-model", "A,B"),
	}

	for expectedMessage, args := range testCases {
		actual := new(deployment).runCommand(t, args...)

		assert.Equal(t, 2, actual.exitCode, args)
		assert.Contains(t, actual.output, expectedMessage)
	}
}

func TestHelpExitsWith0(t *testing.T) {
	t.Parallel()

	assert.Contains(t, new(deployment).requireSuccess(t, "--help"), "unpublish")
	assert.Contains(t, new(deployment).requireSuccess(t, "publish", "--help"), "-drive-model")
}

func TestEveryCommandRequiresDatabaseURL(t *testing.T) {
	t.Parallel()
	expected := commandResult{exitCode: 1, output: "manualserver: environment variable DATABASE_URL is not set\n"}

	for _, args := range [][]string{
		{"serve"}, {"migrate"}, buildPublishArgs("guide.pdf"), {"unpublish", "--document-key", "guide", "--version", "1"},
	} {
		assert.Equal(t, expected, new(deployment).runCommand(t, args...), args)
	}
}

func TestServeAndPublishRequireManualsDirectory(t *testing.T) {
	t.Parallel()
	d := createDeployment(t)
	delete(d.environment, "MANUALS_DIRECTORY")
	expected := commandResult{exitCode: 1, output: "manualserver: environment variable MANUALS_DIRECTORY is not set\n"}

	assert.Equal(t, expected, d.runCommand(t, "serve"))
	assert.Equal(t, expected, d.runCommand(t, buildPublishArgs("guide.pdf")...))
}

func TestMalformedDatabaseURLIsReportedWithoutItsPassword(t *testing.T) {
	t.Parallel()
	d := deployment{environment: map[string]string{"DATABASE_URL": "postgres://user:s3cret@127.0.0.1:port/manuals"}}

	actual := d.runCommand(t, "migrate")

	assert.Contains(t, actual.output, "parse database URL")
	assert.NotContains(t, actual.output, "s3cret")
}
