package main

import (
	"errors"
	"flag"
	"fmt"
	"os"
	"strings"

	"hoistline/server/internal/postgres"
)

func requireEnvironmentVariable(name string) (string, error) {
	value := os.Getenv(name)
	if value == "" {
		return "", fmt.Errorf("environment variable %s is not set", name)
	}
	return value, nil
}

func openCatalogue() (*postgres.Catalogue, error) {
	databaseURL, err := requireEnvironmentVariable("DATABASE_URL")
	if err != nil {
		return nil, err
	}
	return postgres.Open(databaseURL)
}

// parseRequiredFlags parses args, which must set every flag and contain nothing else.
func parseRequiredFlags(flags *flag.FlagSet, args []string) error {
	if err := flags.Parse(args); err != nil {
		return errors.Join(errUsage, err)
	}
	if flags.NArg() > 0 {
		return reportUsageError(flags, fmt.Sprintf("unexpected argument %q", flags.Arg(0)))
	}

	isSet := map[string]bool{}
	flags.Visit(func(given *flag.Flag) { isSet[given.Name] = true })
	var missingNames []string
	flags.VisitAll(func(defined *flag.Flag) {
		if !isSet[defined.Name] {
			missingNames = append(missingNames, "--"+defined.Name)
		}
	})
	if len(missingNames) > 0 {
		return reportUsageError(flags, "missing required flags: "+strings.Join(missingNames, ", "))
	}
	return nil
}

func reportUsageError(flags *flag.FlagSet, message string) error {
	fmt.Fprintln(os.Stderr, message)
	flags.Usage()
	return errUsage
}
