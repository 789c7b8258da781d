package main

import (
	"context"
	"flag"
	"fmt"
)

func runUnpublish(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("unpublish", flag.ContinueOnError)
	documentKey := flags.String("document-key", "", "`key` of the document")
	version := flags.String("version", "", "`label` of the version to remove")
	if err := parseRequiredFlags(flags, args); err != nil {
		return err
	}
	catalogue, err := openCatalogue()
	if err != nil {
		return err
	}
	defer catalogue.Close()

	// The file stays, because another entry or a database backup may refer to it.
	if err := catalogue.Unpublish(ctx, *documentKey, *version); err != nil {
		return err
	}
	fmt.Printf("unpublished %s version %q\n", *documentKey, *version)
	return nil
}
